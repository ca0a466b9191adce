import json

from dev.databases import build_database_url
from dev.processes import run_redis_server, run_worker, wait_until


def test_failed_task_is_logged_without_exception_message(environment, capfd):
    def list_task_errors():
        return [line for line in capfd.readouterr().out.splitlines() if "celery.app.trace" in line]

    environment = environment | {"DATABASE_URL": build_database_url("dayrig_missing_database")}
    with run_redis_server() as redis_server, run_worker(environment, redis_server):
        line = wait_until(list_task_errors)[0]

    assert json.loads(line)["exception"]["type"] == "sqlalchemy.exc.OperationalError"
    assert "dayrig_missing_database" not in line
