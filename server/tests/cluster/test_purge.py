from signal import SIGSTOP

from tests.cluster.support.cluster import kill_child_processes
from tests.cluster.support.purge import has_stored_streaks, wait_for_purge


def test_worker_purges_a_deleted_account(cluster, device):
    assert has_stored_streaks(cluster, device)

    device.call_api("DELETE", "/me")

    wait_for_purge(cluster, device)


def test_purge_is_delivered_again_when_its_process_is_killed(cluster, device):
    with cluster.postgres.lock_table("streaks"):
        device.call_api("DELETE", "/me")
        cluster.postgres.wait_for_blocked_statement()
        kill_child_processes(cluster.worker)
        assert has_stored_streaks(cluster, device)

    wait_for_purge(cluster, device)


def test_beat_sweeps_an_account_whose_task_was_lost_with_redis(cluster, device):
    cluster.redis.process.send_signal(SIGSTOP)
    device.call_api("DELETE", "/me")
    cluster.redis.stop()
    assert has_stored_streaks(cluster, device)

    cluster.clear_faults()
    cluster.restart_beat_without_state()

    wait_for_purge(cluster, device)
