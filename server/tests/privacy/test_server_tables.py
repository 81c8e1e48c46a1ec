import pytest
from sqlalchemy.exc import ProgrammingError

from tests.support.readers import SERVER_TABLES


@pytest.mark.parametrize("table", sorted(SERVER_TABLES))
def test_member_cannot_read_any_column_of_a_server_table(org, table):
    # count(*) needs the privilege on only one column.
    with pytest.raises(ProgrammingError, match="permission denied"):
        org.admin.execute_sql(f"SELECT count(*) FROM {table}")
