from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import delete

from polyvane.candles.tables import StoredCandle
from tests.candles.builders import MemorySource, build_candles, days_before, halve_prices

# The age in days of each import's `through_date`, and whether a split precedes it.
IMPORTS = st.lists(st.tuples(st.integers(0, 400), st.booleans()), min_size=2, max_size=4)


@settings(max_examples=15, suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow])
@given(imports=IMPORTS)
async def test_stored_candles_are_one_unbroken_range_of_the_current_history(
    factory, run_import, load_stored_candles, imports
):
    await factory.execute(delete(StoredCandle))
    history = [candle for candle in build_candles(800) if candle.date.weekday() < 5]
    newest_date = days_before(400)
    for age, has_split in imports:
        history = halve_prices(history) if has_split else history
        newest_date = max(newest_date, days_before(age))
        await run_import(MemorySource(AAPL=history), days_before(age))

        stored = await load_stored_candles("AAPL")
        assert stored == [candle for candle in history if stored[0].date <= candle.date <= newest_date]
        assert sum(candle.date <= days_before(age) for candle in stored) >= 180
