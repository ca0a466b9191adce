import zoneinfo

# An empty search path selects the locked `tzdata` package, whose rules match the app's, over the host's copy.
zoneinfo.reset_tzpath([])
