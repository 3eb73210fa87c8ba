from dev.loopback.processes import wait_until


def has_stored_streaks(cluster, device):
    return bool(cluster.postgres.execute("SELECT id FROM streaks WHERE user_id = %s", device.user_id))


def wait_for_purge(cluster, device):
    wait_until(lambda: not has_stored_streaks(cluster, device), "the purge has deleted the user's records")
