"""The demo organizations. Every name is invented."""

from dataclasses import dataclass

from dev.people import SeededPerson, seed_organization
from throughline.core.runtime import Runtime

EMAIL_DOMAIN = "nordlys.example"

NORDLYS_REPORTS = {
    "Erik Dahl": ["Ingrid Berg", "Mats Holm", "Leena Koski"],
    "Ingrid Berg": ["Sara Nyberg", "Jonas Lie", "Aino Virtanen", "Omar Haddad"],
    "Mats Holm": ["Elin Sandberg", "Henrik Moe", "Priya Nair"],
    "Leena Koski": ["Tuomas Laine", "Karin Åberg"],
    "Sara Nyberg": ["Bjørn Sæther", "Maja Lund", "Emil Strand", "Amina Yusuf", "Lars Vik"],
    "Jonas Lie": ["Thea Bakke", "Kasper Ruud", "Linh Tran", "Sindre Haug"],
    "Aino Virtanen": ["Eero Mäkinen", "Sofia Niemi", "Daniel Okafor", "Ida Solberg"],
    "Elin Sandberg": ["Viktor Ek", "Alva Lindqvist", "Yusuf Demir", "Freja Norén"],
    "Henrik Moe": ["Marte Eide", "Piotr Nowak", "Silje Aas"],
    "Priya Nair": ["Oskar Wik", "Hanna Järvinen", "Mikkel Foss"],
    "Tuomas Laine": ["Venla Salo", "Anders Myhre"],
    "Karin Åberg": ["Noah Ström", "Selma Ali"],
}


@dataclass(frozen=True)
class DemoOrganizations:
    nordlys: dict[str, SeededPerson]
    vestkaffe: dict[str, SeededPerson]


def seed_organizations(runtime: Runtime) -> DemoOrganizations:
    nordlys_managers: dict[str, str | None] = {"Erik Dahl": None}
    for manager, reports in NORDLYS_REPORTS.items():
        nordlys_managers |= dict.fromkeys(reports, manager)
    nordlys = seed_organization(
        runtime,
        "Nordlys Retail",
        nordlys_managers,
        email_domain=EMAIL_DOMAIN,
        admins=["Leena Koski"],
    )
    vestkaffe = seed_organization(
        runtime,
        "Vestkaffe",
        {"Kari Moen": None, "Ingrid Berg": "Kari Moen", "Petter Ås": "Kari Moen"},
        email_domain=EMAIL_DOMAIN,
        admins=["Kari Moen"],
        notes_language="nb",
    )
    seed_organization(runtime, "Polar Studio", {"Nora Brekke": None}, email_domain=EMAIL_DOMAIN)
    return DemoOrganizations(nordlys, vestkaffe)
