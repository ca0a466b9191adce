from tests.local_times import to_local, to_utc

WEEKLY = {"frequency": "weekly"}


def get_job(client, job):
    return client.get_json(f"/jobs/{job['id']}")


def list_jobs(client, **query):
    return client.get("/jobs", params={"limit": 200} | query).raise_for_status().json()["items"]


def list_ids(records):
    return [record["id"] for record in records]


def list_scheduled_jobs(client):
    return list_jobs(client, fromDate="2027-01-01", status="scheduled")


def list_scheduled_starts(client):
    return [to_local(job["start"]) for job in list_scheduled_jobs(client)]


def list_scheduled_days(client):
    """Return the month and day of each scheduled job, such as "03-01"."""
    return [start[5:10] for start in list_scheduled_starts(client)]


def move_job(client, job, local_time, **fields):
    slot = {"assigneeId": job["assigneeId"], "start": to_utc(local_time)}
    return client.put(f"/jobs/{job['id']}/slot", json=slot | fields)


def reassign_job(client, job, assignee_client):
    return client.put_json(f"/jobs/{job['id']}/slot", assigneeId=assignee_client.get_member_id(), start=job["start"])


def set_status(client, job, status, **fields):
    return client.post_json(f"/jobs/{job['id']}/status", status=status, **fields)


def complete_job(client, job):
    set_status(client, job, "in_progress")
    return set_status(client, job, "completed")


def cancel_job(client, job):
    return client.post_json(f"/jobs/{job['id']}/cancel")
