def get_error(response):
    return response.status_code, response.json()["code"]


def list_error_fields(response):
    return [error["field"] for error in response.json()["fieldErrors"]]
