from awwab.companion.model import CompanionModelError
from awwab.companion.sample_conversations import SAMPLE_CONVERSATIONS

MESSAGE_COUNT = sum(len(sample.messages) for sample in SAMPLE_CONVERSATIONS)


def run_evaluation(app):
    return app.test_cli_runner().invoke(args=["evaluate-companion"])


def test_reports_the_citations_of_a_compliant_model(app):
    result = run_evaluation(app)

    assert result.exit_code == 0
    assert f"\nCitations by the model: {MESSAGE_COUNT}\n" in result.output
    assert "\nPassages removed by the guard: 0\n" in result.output


def test_reports_each_guard_removal(app, model):
    model.output = "Breathe. [[source:quran-115-1]] The Prophet said to jog daily."

    output = run_evaluation(app).output

    assert "  Passages removed by the guard: The Prophet said to jog daily.\n" in output
    assert f"\nUnknown markers removed: {MESSAGE_COUNT}\n" in output


def test_exits_with_an_error_when_the_model_fails(app, model):
    model.output = CompanionModelError("the response status is 404; expected 200")

    result = run_evaluation(app)

    assert (result.exit_code, "404" in result.output) == (1, True)
