import pytest

from awwab.companion.quotation_guard import sanitize_reply
from awwab.companion.retrieval import rank_topics
from awwab.companion.retrieval.topic_ranking import TOPIC_CUES
from awwab.companion.source_selection import list_eligible_sources, select_sources
from awwab.library.catalogue import read_catalogue
from dev.companion_model import REPLIES_BY_TOPIC

pytestmark = pytest.mark.usefixtures("app")


def select_best_source(text, recently_cited_ids=()):
    return select_sources(
        text, rank_topics(text), list_eligible_sources("sunni", "man"), set(recently_cited_ids)
    )[0]


def read_library_topics():
    return {topic for source in read_catalogue() for topic in source.topics}


def list_candidate_records(madhhab, sex):
    candidate_ids = {source.id for source in list_eligible_sources(madhhab, sex)}
    return [source for source in read_catalogue() if source.id in candidate_ids]


@pytest.mark.parametrize("madhhab", ["sunni", "shia"])
def test_candidates_stay_within_the_madhhab(madhhab):
    assert {source.madhhab for source in list_candidate_records(madhhab, "man")} == {"both", madhhab}


@pytest.mark.parametrize("sex", ["man", "woman"])
def test_candidates_omit_passages_addressed_to_the_other_sex(sex):
    assert {source.audience for source in list_candidate_records("sunni", sex)} == {None, sex}


@pytest.mark.parametrize("madhhab", ["sunni", "shia"])
def test_cautionary_sources_are_never_candidates(madhhab):
    assert not any(source.is_cautionary for source in list_candidate_records(madhhab, "man"))


def test_every_library_topic_has_cues():
    assert set(TOPIC_CUES) == read_library_topics()


def test_every_library_topic_has_a_canned_reply():
    assert set(REPLIES_BY_TOPIC) == read_library_topics()


def test_guard_leaves_the_canned_replies_unchanged():
    replies = [" ".join(parts) for parts in REPLIES_BY_TOPIC.values()]

    assert [sanitize_reply(reply, set()) for reply in replies] == replies


def test_best_source_has_the_topic_of_the_message():
    assert [topic for topic in TOPIC_CUES if topic not in select_best_source(topic).topics] == []


def test_words_of_the_message_choose_among_sources_of_one_topic():
    assert select_best_source("How did Yusuf resist temptation?").id == "quran-12-23"


def test_requested_kind_comes_first():
    assert select_best_source("Is there a dua for when I am anxious?").kind == "dua"


def test_requested_reference_comes_first():
    assert select_best_source("What does 13:28 mean for me?").id == "quran-13-28"


def test_recently_cited_source_is_not_repeated():
    first_source = select_best_source("I want to repent")

    assert select_best_source("I want to repent", [first_source.id]).id != first_source.id
