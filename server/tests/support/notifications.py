def count_notifications(member, kind):
    return len(member.execute_sql("SELECT id FROM notifications WHERE kind = :kind", kind=kind))
