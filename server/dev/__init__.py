"""Development tooling. Production code never imports it, and a deployment works without it."""
