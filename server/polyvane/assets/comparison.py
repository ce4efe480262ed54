"""The side-by-side comparison of an asset's opinions: their order, their locks and their agreement."""

from collections import Counter
from collections.abc import Iterable, Sequence

from polyvane.assets.schemas import Agreement, OpinionResponse
from polyvane.opinions.tables import OpinionStatus
from polyvane.ratings import RATING_DIRECTIONS


def sort_opinions(opinions: Iterable[OpinionResponse], model_names: Sequence[str]) -> list[OpinionResponse]:
    """Order `opinions` as `model_names`. Models that are no longer configured come last."""
    positions = {name: position for position, name in enumerate(model_names)}
    return sorted(opinions, key=lambda opinion: positions.get(opinion.model_name, len(positions)))


def lock_opinions(opinions: Sequence[OpinionResponse]) -> list[OpinionResponse]:
    """Remove the confidence and rationale of every ok opinion but the first."""
    locked_ids = [opinion.id for opinion in opinions if opinion.status is OpinionStatus.OK][1:]
    locked_values = {"locked": True, "confidence": None, "rationale": None}
    return [
        opinion.model_copy(update=locked_values) if opinion.id in locked_ids else opinion
        for opinion in opinions
    ]


def find_agreement(opinions: Iterable[OpinionResponse]) -> Agreement | None:
    """Return the direction that more than half of the ok opinions share, if there is one."""
    counts = Counter(RATING_DIRECTIONS[opinion.rating] for opinion in opinions if opinion.rating)
    for direction, model_count in counts.items():
        if 2 * model_count > counts.total():
            return Agreement(direction=direction, model_count=model_count)
    return None
