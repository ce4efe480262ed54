"""The `[push]` tables. A channel without its table is off."""

from polyvane.configuration.section import ConfigurationSection


class PushConfiguration(ConfigurationSection):
    pass
