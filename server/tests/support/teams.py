from throughline.models.organizations import Membership
from throughline.organizations.reporting_lines import sync_reporting_lines
from throughline.pulses.reorganization import stop_pair_pulses
from throughline.teams.statistics import find_stale_member_ids, refresh_unlocked_statistics


def change_manager(member, manager):
    with member.runtime.begin_as_system() as session:
        session.get_one(Membership, member.id).manager_id = manager.id
        stop_pair_pulses(session, sync_reporting_lines(session, member.org_id))
        refresh_unlocked_statistics(session, find_stale_member_ids(session, member.org_id))
