"""A stand-in for the subscription routes of the Google Play Developer API."""

from datetime import timedelta

from starlette.applications import Starlette
from starlette.responses import JSONResponse, Response
from starlette.routing import Route

from dev.google_token_server import GoogleTokenServer

PACKAGE_NAME = "com.polyvane.app"
PURCHASES_PATH = f"/androidpublisher/v3/applications/{PACKAGE_NAME}/purchases"
PURCHASE_TOKEN = "abcdefgh.AO-J1Oy_token"
ACKNOWLEDGED = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"


class PlayServer:
    def __init__(self, clock):
        self.clock = clock
        self.token_server = GoogleTokenServer(clock, "https://www.googleapis.com/auth/androidpublisher")
        self.subscriptions = {}
        self.lookup_count = 0
        # When set, the route answers with this status.
        self.lookup_failure_status = None
        self.acknowledgement_failure_status = None
        acknowledgement_path = PURCHASES_PATH + "/subscriptions/{product_id}/tokens/{token}:acknowledge"
        self.app = Starlette(
            routes=[
                self.token_server.route,
                Route(PURCHASES_PATH + "/subscriptionsv2/tokens/{token}", self.get_subscription),
                Route(acknowledgement_path, self.acknowledge_subscription, methods=["POST"]),
            ]
        )

    def set_subscription(
        self,
        token=PURCHASE_TOKEN,
        *,
        state="ACTIVE",
        days_left=30,
        product_id="polyvane.plus.monthly",
        **values,
    ):
        line_item = {"productId": product_id, "autoRenewingPlan": {}}
        if days_left is not None:
            expiry_time = self.clock() + timedelta(days=days_left)
            line_item["expiryTime"] = expiry_time.strftime("%Y-%m-%dT%H:%M:%S.000Z")
        # Google omits a boolean that is false.
        if state not in ("CANCELED", "EXPIRED"):
            line_item["autoRenewingPlan"]["autoRenewEnabled"] = True
        self.subscriptions[token] = {
            "kind": "androidpublisher#subscriptionPurchaseV2",
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "lineItems": [line_item],
        } | values

    def is_acknowledged(self, token=PURCHASE_TOKEN):
        return self.subscriptions[token]["acknowledgementState"] == ACKNOWLEDGED

    def find_refusal(self, request, failure_status):
        if not self.token_server.is_authorized(request):
            return Response(status_code=401)
        if failure_status or request.path_params["token"] not in self.subscriptions:
            return Response(status_code=failure_status or 400)
        return None

    async def get_subscription(self, request):
        self.lookup_count += 1
        refusal = self.find_refusal(request, self.lookup_failure_status)
        return refusal or JSONResponse(self.subscriptions[request.path_params["token"]])

    async def acknowledge_subscription(self, request):
        if refusal := self.find_refusal(request, self.acknowledgement_failure_status):
            return refusal
        subscription = self.subscriptions[request.path_params["token"]]
        if request.path_params["product_id"] != subscription["lineItems"][0]["productId"]:
            return Response(status_code=400)
        subscription["acknowledgementState"] = ACKNOWLEDGED
        return Response(status_code=204)
