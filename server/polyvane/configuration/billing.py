"""The `[billing]` tables. A store without its table is off."""

from polyvane.configuration.section import ConfigurationSection


class BillingConfiguration(ConfigurationSection):
    pass
