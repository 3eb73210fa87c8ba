def create_recovery_code(account):
    return account.client.post("/me/recovery-code").json["recoveryCode"]


def check_recovery_code(account, recovery_code):
    return account.client.post("/me/recovery-code/check", json={"recoveryCode": recovery_code})


def test_own_code_is_accepted_as_people_type_it(account):
    typed_code = create_recovery_code(account).lower().replace("-", " ")

    assert check_recovery_code(account, typed_code).status_code == 204


def test_code_of_another_account_is_refused(account, create_account):
    response = check_recovery_code(account, create_recovery_code(create_account()))

    assert (response.status_code, response.json["code"]) == (422, "invalid_recovery_code")
