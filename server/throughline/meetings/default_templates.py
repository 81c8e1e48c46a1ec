"""The agenda templates with which an organization starts."""

from uuid import UUID

from sqlalchemy.orm import Session

from throughline.core.schemas import Language
from throughline.models.meetings import AgendaTemplate

DEFAULT_TEMPLATES: dict[Language, dict[str, list[str]]] = {
    "en": {
        "Regular check-in": [
            "What has gone well since last time?",
            "What is in your way?",
            "Priorities until next time",
        ],
        "Goal review": ["Progress on each goal", "What is at risk?", "Support you need"],
        "Growth and feedback": [
            "What do you want to get better at?",
            "Feedback for each other",
            "Next development step",
        ],
    },
    "nb": {
        "Fast oppfølging": [
            "Hva har gått bra siden sist?",
            "Hva står i veien?",
            "Prioriteringer til neste gang",
        ],
        "Målgjennomgang": ["Fremdrift på hvert mål", "Hva er i fare?", "Støtte du trenger"],
        "Utvikling og tilbakemelding": [
            "Hva vil du bli bedre på?",
            "Tilbakemelding til hverandre",
            "Neste steg i utviklingen",
        ],
    },
    "sv": {
        "Löpande avstämning": [
            "Vad har gått bra sedan sist?",
            "Vad står i vägen?",
            "Prioriteringar till nästa gång",
        ],
        "Måluppföljning": ["Framsteg för varje mål", "Vad är i riskzonen?", "Stöd du behöver"],
        "Utveckling och återkoppling": [
            "Vad vill du bli bättre på?",
            "Återkoppling till varandra",
            "Nästa steg i utvecklingen",
        ],
    },
    "fi": {
        "Säännöllinen tilannekatsaus": [
            "Mikä on sujunut hyvin viime kerran jälkeen?",
            "Mikä hidastaa työtäsi?",
            "Tärkeimmät asiat ennen seuraavaa kertaa",
        ],
        "Tavoitekatsaus": ["Tavoitteiden edistyminen", "Mikä on vaarassa?", "Tarvitsemasi tuki"],
        "Kehittyminen ja palaute": [
            "Missä haluat kehittyä?",
            "Palaute toisillemme",
            "Seuraava kehitysaskel",
        ],
    },
}


def create_default_templates(session: Session, org_id: UUID, language: Language) -> None:
    """Runs under SYSTEM_ROLE."""
    session.add_all(
        AgendaTemplate(org_id=org_id, name=name, items=items)
        for name, items in DEFAULT_TEMPLATES[language].items()
    )
