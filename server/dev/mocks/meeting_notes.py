"""The scripted call that the Vexa mock transcribes, and the language model mock's notes of it."""

import json
from datetime import date, timedelta
from typing import Any

CONVERSATION = [
    ("Manager", "How did the holiday weeks end up?"),
    ("Report", "Sales beat the plan by six percent, but we were two people short every Saturday."),
    ("Manager", "Do the new hires fix that?"),
    ("Report", "Partly. They start next week, and neither can work weekends at first."),
    ("Manager", "Then I'll ask HR about weekend staff within three days."),
    ("Report", "Thanks. I'd also like to lead the spring campaign."),
    ("Manager", "Good. Outline it first. Is ten days enough?"),
    ("Report", "Yes. And one of us should review the Saturday rota at some point."),
]

# Per language: the body, the discussion points and the task titles.
NOTES = {
    "en": (
        "Holiday sales beat the plan, but weekends are short of staff. "
        "{report} wants to lead the spring campaign and will outline it first.",
        [
            "Saturday shifts are two people short",
            "New hires start next week",
            "Spring campaign ownership",
        ],
        ["Outline the spring campaign", "Ask HR about weekend staff", "Review the Saturday rota"],
    ),
    "nb": (
        "Julesalget slo planen, men helgene er underbemannet. "
        "{report} vil lede vårkampanjen og lager først en skisse.",
        ["Lørdagene mangler to personer", "Nyansatte starter neste uke", "Ansvar for vårkampanjen"],
        ["Skisser vårkampanjen", "Spør HR om helgebemanning", "Gå gjennom lørdagsvaktene"],
    ),
    "sv": (
        "Julförsäljningen slog planen, men helgerna är underbemannade. "
        "{report} vill leda vårkampanjen och gör först ett utkast.",
        ["Två personer saknas på lördagar", "Nyanställda börjar nästa vecka", "Vårkampanjen"],
        ["Skissa vårkampanjen", "Fråga HR om helgpersonal", "Se över lördagsschemat"],
    ),
    "fi": (
        "Joulumyynti ylitti suunnitelman, mutta viikonloppuisin väkeä on liian vähän. "
        "{report} haluaa vetää kevätkampanjan ja tekee siitä ensin luonnoksen.",
        ["Lauantaisin puuttuu kaksi", "Uudet aloittavat ensi viikolla", "Kevätkampanjan vastuu"],
        ["Luonnostele kevätkampanja", "Kysy HR:ltä viikonloppuväestä", "Tarkista lauantaivuorot"],
    ),
}


def build_meeting_notes(language: str, report_name: str, meeting_date: date) -> dict[str, Any]:
    """The last task has no owner and no date, so that the app must ask for them."""
    body, discussion_points, titles = NOTES[language]
    assignments = [
        ("report", str(meeting_date + timedelta(days=10))),
        ("manager", str(meeting_date + timedelta(days=3))),
        (None, None),
    ]
    return {
        "body": body.format(report=report_name.split()[0]),
        "discussion_points": discussion_points,
        "suggested_tasks": [
            {"title": title, "owner": owner, "due_date": due_date}
            for title, (owner, due_date) in zip(titles, assignments, strict=True)
        ],
    }


def summarize_meeting(user_content: str) -> dict[str, Any]:
    meeting = json.loads(user_content)
    meeting_date = date.fromisoformat(meeting["meeting_date"])
    return build_meeting_notes(meeting["language"], meeting["report_name"], meeting_date)
