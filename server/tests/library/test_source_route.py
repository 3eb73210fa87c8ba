import json

import pytest

from awwab.library.catalogue import CATALOGUE_PATH


def test_every_served_source_equals_the_record_that_the_app_bundles(account):
    expected_sources = json.loads(CATALOGUE_PATH.read_bytes())

    sources = [account.client.get(f"/sources/{source['id']}").json for source in expected_sources]

    assert sources == expected_sources


@pytest.mark.parametrize(
    "source_id", ["quran-115-1", "%00", "x" * 5000, "قرآن"], ids=["unknown", "nul", "long", "arabic"]
)
def test_unknown_source_id_is_not_found(account, source_id):
    response = account.client.get(f"/sources/{source_id}")

    assert (response.status_code, response.json["code"]) == (404, "not_found")
