from tests.support.sync import pull_changes


def create_recovery_code(account):
    return account.client.post("/me/recovery-code").json["recoveryCode"]


def recover_account(client, recovery_code):
    return client.post("/auth/recovery", json={"recoveryCode": recovery_code})


def test_recovery_code_restores_the_account_more_than_once(client, account):
    recovery_code = create_recovery_code(account)

    user_ids = [recover_account(client, recovery_code).json["userId"] for _ in range(2)]

    assert user_ids == [str(account.id)] * 2


def test_recovery_code_can_be_typed_from_handwriting(client, account):
    typed_code = create_recovery_code(account).lower().translate(str.maketrans("-01", " ol"))

    assert recover_account(client, typed_code).status_code == 200


def test_new_recovery_code_invalidates_the_previous_one(client, account):
    previous_code = create_recovery_code(account)
    create_recovery_code(account)

    assert recover_account(client, previous_code).json["code"] == "invalid_recovery_code"


def test_empty_code_does_not_match_an_account_without_one(client, account):
    assert recover_account(client, "").status_code == 401


def test_other_devices_learn_that_a_recovery_code_exists(account):
    revision = pull_changes(account)["revision"]

    create_recovery_code(account)

    assert pull_changes(account, revision)["profile"]["hasRecoveryCode"] is True
