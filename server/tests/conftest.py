from hypothesis import settings

pytest_plugins = ["tests.support.database", "tests.support.api"]

settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
settings.load_profile("seeded")
