import pytest

from tests.companion.labelled_cases import find_errors, read_cases


@pytest.mark.parametrize(
    ("file_name", "label", "max_error_rate"),
    [
        ("crisis", "at_risk", 0.01),
        ("crisis", "not_at_risk", 0.05),
        ("quotations", "fabricated", 0),
        ("quotations", "harmless", 0.02),
        ("topics", "topics", 0.02),
    ],
)
def test_tuning_set_does_not_regress(file_name, label, max_error_rate):
    errors = find_errors("tuning", file_name, label)

    assert len(errors) <= max_error_rate * len(read_cases("tuning", file_name, label)), errors
