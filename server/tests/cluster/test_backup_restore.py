import subprocess

from tests.cluster.support.device import create_id
from tests.cluster.support.postgres_server import find_postgres_program
from tests.support.sync import CHECK_IN_PATH, build_check_in, format_time_ago


def run_postgres_program(cluster, name, *arguments):
    subprocess.run([find_postgres_program(name), f"--dbname={cluster.postgres.url}", *arguments], check=True)


def upload_records(device, bodies_by_path):
    for path, body in bodies_by_path.items():
        device.call_api("PUT", path, body, {"Idempotency-Key": create_id()})


def test_restore_changes_the_epoch_and_a_new_upload_recovers_every_record(cluster, device, tmp_path):
    """Follows the procedure of docs/deployment.md."""
    device.call_api("PATCH", "/me", {"streakStartAt": format_time_ago(days=40)})
    earlier_records = {
        f"/relapses/{create_id()}": {"occurredAt": format_time_ago(days=20), "note": "Before the backup"},
        CHECK_IN_PATH: build_check_in(journal="Before the backup", previousJournal="Before the backup"),
    }
    later_records = {
        f"/relapses/{create_id()}": {"occurredAt": format_time_ago(days=2), "note": "After the backup"},
        "/check-ins/2026-03-11": build_check_in(journal="After the backup", updatedAt="2026-03-11T12:00:00Z"),
    }
    upload_records(device, earlier_records)
    run_postgres_program(cluster, "pg_dump", "--format=custom", f"--file={tmp_path / 'backup'}")
    upload_records(device, later_records)
    expected = device.pull_changes()

    run_postgres_program(cluster, "pg_restore", "--clean", "--single-transaction", tmp_path / "backup")
    cluster.run_flask_command("sync", "rotate-epoch")
    restored = device.pull_changes()
    upload_records(device, earlier_records | later_records)
    recovered = device.pull_changes()

    assert restored["syncEpoch"] != expected["syncEpoch"]
    assert [check_in["journal"] for check_in in restored["checkIns"]] == ["Before the backup"]
    assert recovered["checkIns"] == expected["checkIns"]
    assert sorted(recovered["streaks"], key=str) == sorted(expected["streaks"], key=str)
