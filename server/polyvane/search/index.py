"""Finds and ranks assets by ticker and name."""

from collections import defaultdict
from collections.abc import Sequence
from itertools import chain
from typing import NamedTuple

from polyvane.search.keys import get_initials_key, get_search_key, has_hangul_vowel

MAX_RESULT_COUNT = 30


class SearchableAsset(NamedTuple):
    id: str
    market_id: str
    ticker: str
    name: str
    name_local: str | None
    coin: str | None


class IndexEntry(NamedTuple):
    key: str
    asset_id: str
    market_id: str
    # None for the entry of the ticker.
    name: str | None


def collect_coin_names(assets: Sequence[SearchableAsset]) -> dict[str | None, list[str]]:
    """Return the names that the Korean exchanges give each coin. The futures exchanges publish none."""
    coin_names: dict[str | None, list[str]] = defaultdict(list)
    for asset in assets:
        if asset.coin and asset.name_local:
            coin_names[asset.coin] += [asset.name, asset.name_local]
    return coin_names


class SearchIndex:
    def __init__(self, assets: Sequence[SearchableAsset]) -> None:
        """Index `assets`, whose order breaks ties between equally good matches."""
        self._entries: list[IndexEntry] = []
        self._initials_entries: list[IndexEntry] = []
        coin_names = collect_coin_names(assets)
        for asset in assets:
            other_names = [asset.name_local] if asset.name_local else coin_names.get(asset.coin, [])
            for name in dict.fromkeys([None, asset.name, *other_names]):
                text = asset.ticker if name is None else name
                entry = IndexEntry(get_search_key(text), asset.id, asset.market_id, name)
                self._entries.append(entry)
                if has_hangul_vowel(entry.key):
                    entry = entry._replace(key=get_initials_key(text))
                self._initials_entries.append(entry)

    def find_matches(self, query: str, market_id: str | None) -> list[IndexEntry]:
        """Return each matching asset's best entry: exact matches, then prefixes, then substrings."""
        query_key = get_search_key(query)
        if not query_key:
            return []
        entries = self._entries if has_hangul_vowel(query_key) else self._initials_entries
        matches = [entry for entry in entries if query_key in entry.key]
        if market_id:
            matches = [entry for entry in matches if entry.market_id == market_id]

        best_entries: dict[str, IndexEntry] = {}
        for entry in chain(
            (entry for entry in matches if entry.key == query_key),
            (entry for entry in matches if entry.key.startswith(query_key)),
            matches,
        ):
            best_entries.setdefault(entry.asset_id, entry)
            if len(best_entries) == MAX_RESULT_COUNT:
                break
        return list(best_entries.values())
