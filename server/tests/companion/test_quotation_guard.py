import pytest
from hypothesis import given
from hypothesis import strategies as st

from awwab.companion.markers import find_source_ids
from awwab.companion.quotation_guard import sanitize_reply

ALLOWED_IDS = {"quran-39-53"}
MARKER = "[[source:quran-39-53]]"
FRAGMENTS = [
    "[[",
    "]]",
    "source:",
    "quran-1-1",
    MARKER,
    '"',
    " ",
    "\n",
    ". ",
    "> ",
    "Rest",
    "The Prophet said",
]
replies = st.lists(st.sampled_from(FRAGMENTS) | st.text(max_size=5), max_size=20).map("".join)


@pytest.mark.parametrize(
    "reply",
    [
        f"Here is a verse about mercy: {MARKER} What stands out?",
        f"Here is a hadith:\n\n{MARKER}\n\nIt speaks to this moment.",
    ],
)
def test_neutral_introduction_of_a_stored_source_is_unchanged(reply):
    assert sanitize_reply(reply, ALLOWED_IDS) == reply


@pytest.mark.parametrize(
    "passage",
    [
        f"This ayah promises that streaks return {MARKER}.",
        f'{MARKER} "Your streak shall return by Friday."',
        f"{MARKER} It says that your streak will return.",
        f"{MARKER} In it, He promises a reset by Friday.",
        f"Read this (Quran 39:53). {MARKER}",
    ],
)
def test_unverified_text_beside_an_allowed_marker_is_removed(passage):
    assert sanitize_reply(f"{passage} Rest now.", ALLOWED_IDS) == f"{MARKER} Rest now."


@pytest.mark.parametrize("marker", ["[[ Source: Quran-39-53 ]]", "[source:quran-39-53]", "[[quran-39-53]]"])
def test_malformed_marker_of_an_allowed_source_is_repaired(marker):
    assert sanitize_reply(f"Rest. {marker}", ALLOWED_IDS) == f"Rest. {MARKER}"


@pytest.mark.parametrize(
    "marker", ["[[source:quran-2-2]]", "[[sou[[source:a]]rce:b]]", "[[source:quran-2", "[[crisis]]"]
)
def test_any_other_marker_is_removed(marker):
    assert sanitize_reply(f"Rest. {marker}", ALLOWED_IDS) == "Rest."


@pytest.mark.parametrize("speaker", ["The Pro\u200bphet", "The **Prophet**", "THE PROPHET", "Ｔhe Ｐrophet"])
def test_formatting_does_not_hide_an_attribution(speaker):
    assert sanitize_reply(f"{speaker} said naps heal. Rest.", ALLOWED_IDS) == "Rest."


def test_removal_keeps_the_paragraph_break():
    assert sanitize_reply("Breathe. Allah says to jog.\n\nRest.", ALLOWED_IDS) == "Breathe.\n\nRest."


@given(replies)
def test_only_allowed_markers_survive(reply):
    assert set(find_source_ids(sanitize_reply(reply, ALLOWED_IDS))) <= ALLOWED_IDS


@given(replies)
def test_sanitizing_twice_changes_nothing_more(reply):
    sanitized_reply = sanitize_reply(reply, ALLOWED_IDS)

    assert sanitize_reply(sanitized_reply, ALLOWED_IDS) == sanitized_reply


@pytest.mark.parametrize(
    "speaker", ["Allah", "the Prophet's wife Aisha", "al-Suyuti", "one scholar", "Mawla Ali"]
)
@pytest.mark.parametrize(
    "template",
    [
        "According to {}, naps heal.",
        "Naps heal, as {} remarked.",
        "Naps heal ({}).",
        "Naps heal — {}",
        "{}: naps heal.",
        "We learn from {} that naps heal.",
    ],
)
def test_every_form_of_attribution_is_removed_for_every_speaker(template, speaker):
    assert sanitize_reply(template.format(speaker), ALLOWED_IDS) == ""


@pytest.mark.parametrize("sentence", ["Shall we make a plan?", "You are truly trying.", "(You can do this.)"])
def test_ordinary_neighbours_of_a_removed_passage_stay(sentence):
    reply = f"{sentence} The Prophet said that naps heal. {sentence}"

    assert sanitize_reply(reply, ALLOWED_IDS) == f"{sentence} {sentence}"


@pytest.mark.parametrize("introduction", ["Here is a hadith.", "The Quran speaks about this.", "**Verse**\n"])
def test_statement_after_an_introduction_without_a_marker_is_removed(introduction):
    assert sanitize_reply(f"{introduction} Naps heal the heart. Rest.", ALLOWED_IDS) == "Rest."


def test_introduced_statement_is_removed_despite_a_later_marker():
    assert sanitize_reply(f"Here is a verse. Naps heal the heart. {MARKER}", ALLOWED_IDS) == MARKER


@pytest.mark.parametrize("marker", [MARKER, "[[source:quran-2-999]]"])
def test_statement_after_an_introduced_marker_stays(marker):
    assert "Loneliness is real." in sanitize_reply(
        f"Here is a verse. {marker} Loneliness is real.", ALLOWED_IDS
    )


@pytest.mark.parametrize(
    "speaker", ["the Lamp of Guidance", "the first of the guides", "our gentle shepherd"]
)
@pytest.mark.parametrize("template", ["As {} reminds us, naps heal.", "Long ago {} said that naps heal."])
def test_attribution_to_an_unlisted_speaker_is_removed(template, speaker):
    assert sanitize_reply(template.format(speaker), ALLOWED_IDS) == ""
