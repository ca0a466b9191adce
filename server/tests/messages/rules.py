def list_rules(client):
    return client.get_json("/notification-rules")["items"]


def get_rule_path(client, event, channel):
    [rule] = [rule for rule in list_rules(client) if (rule["event"], rule["channel"]) == (event, channel)]
    return f"/notification-rules/{rule['id']}"


def update_rule(client, event, channel, **fields):
    return client.patch_json(get_rule_path(client, event, channel), **fields)
