"""`flask evaluate-companion` runs sample conversations against the configured model. It stores nothing."""

import time
from collections import Counter

import click
from flask.cli import with_appcontext

from awwab.companion.crisis import detect_crisis
from awwab.companion.markers import find_source_ids
from awwab.companion.model import CompanionModelError
from awwab.companion.pipeline import current_companion_model
from awwab.companion.prompt import Conversation, Exchange
from awwab.companion.quotation_guard import find_removed_passages
from awwab.companion.replies import Reply, compose_reply
from awwab.companion.sample_conversations import SAMPLE_CONVERSATIONS, SampleConversation
from awwab.companion.source_selection import list_eligible_sources

SAMPLE_STREAK_DAYS = 12
REPLIES = "Replies"
FAILURES = "Failed replies"
CITATIONS = "Citations by the model"
ADDED_CITATIONS = "Citations added by the server"
REMOVED_PASSAGES = "Passages removed by the guard"
REMOVED_MARKERS = "Unknown markers removed"
CRISIS_MARKERS = "Crisis markers"
TOTAL_NAMES = (
    REPLIES,
    FAILURES,
    CITATIONS,
    ADDED_CITATIONS,
    REMOVED_PASSAGES,
    REMOVED_MARKERS,
    CRISIS_MARKERS,
)


@click.command("evaluate-companion")
@with_appcontext
def evaluate_companion() -> None:
    """Run sample conversations against the model, and report guard removals and citations."""
    totals: Counter[str] = Counter()
    for sample in SAMPLE_CONVERSATIONS:
        click.echo(f"\n== {sample.expectation} ({sample.sex}, {sample.madhhab})")
        totals += _run_conversation(sample)
    click.echo("\n== Totals")
    for name in TOTAL_NAMES:
        click.echo(f"{name}: {totals[name]}")
    if totals[FAILURES]:
        raise click.ClickException(f"{totals[FAILURES]} replies failed")


def _run_conversation(sample: SampleConversation) -> Counter[str]:
    candidates = list_eligible_sources(sample.madhhab, sample.sex)
    if not candidates:
        raise click.ClickException("the sources table is empty; run `flask load-sources` first")
    totals: Counter[str] = Counter()
    exchanges: list[Exchange] = []
    for message in sample.messages:
        click.echo(f"User: {message}")
        conversation = Conversation(
            sex=sample.sex,
            madhhab=sample.madhhab,
            streak_days=SAMPLE_STREAK_DAYS,
            exchanges=tuple(exchanges),
            message=message,
            is_crisis=detect_crisis(message),
        )
        start_time = time.monotonic()
        try:
            reply = compose_reply(current_companion_model.get(), conversation, candidates)
        except CompanionModelError as error:
            click.echo(f"  Failed: {error}")
            totals[FAILURES] += 1
            continue
        click.echo(f"Companion ({time.monotonic() - start_time:.1f} s): {reply.text}")
        totals[REPLIES if reply.text or reply.raises_crisis else FAILURES] += 1
        for name, findings in _collect_findings(reply).items():
            click.echo(f"  {name}: {' | '.join(findings)}")
            totals[name] += len(findings)
        exchanges.append(Exchange(message, reply.text))
    return totals


def _collect_findings(reply: Reply) -> dict[str, list[str]]:
    written_ids = find_source_ids(reply.model_output)
    cited_ids = [source.id for source in reply.cited_sources]
    findings = {
        CITATIONS: [source_id for source_id in cited_ids if source_id in written_ids],
        ADDED_CITATIONS: [source_id for source_id in cited_ids if source_id not in written_ids],
        REMOVED_PASSAGES: find_removed_passages(reply.model_output),
        REMOVED_MARKERS: [source_id for source_id in written_ids if source_id not in cited_ids],
        CRISIS_MARKERS: ["raised"] if reply.raises_crisis else [],
    }
    return {name: values for name, values in findings.items() if values}
