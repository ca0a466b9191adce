"""Two API processes, two workers and a Redis server, with the faults that can be injected into them."""

import psycopg
from redis import Redis

from dev.processes import kill_process, run_api_server, run_redis_server, run_worker


class Cluster:
    def __init__(self, exit_stack, environment):
        self.start_process = exit_stack.enter_context
        self.environment = environment
        self.redis_server = self.start_process(run_redis_server())
        self.workers = [self.start_process(run_worker(environment, self.redis_server)) for _ in range(2)]
        self.api_servers = [self.start_process(run_api_server(environment)) for _ in range(2)]

    def kill_and_restart_api(self):
        kill_process(self.api_servers[0].process)
        self.api_servers[0] = self.start_process(run_api_server(self.environment, port=self.api_servers[0].port))

    def kill_worker(self):
        """The worker is not replaced, so the remaining one has to recover from the later faults."""
        kill_process(self.workers.pop())

    def flush_redis(self):
        with Redis.from_url(self.redis_server.url) as client:
            client.flushall()

    def kill_redis(self):
        kill_process(self.redis_server.process)

    def restart_redis(self):
        self.redis_server = self.start_process(run_redis_server(self.redis_server.port))

    def terminate_database_connections(self):
        with psycopg.connect(self.environment["DATABASE_URL"]) as connection:
            cursor = connection.execute(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()"
            )
            assert cursor.rowcount > 0
