import json
import resource
import sys
from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.requests import get_error, get_used_count, post_pdf, start_upload
from tests.support.servers import assert_processes_exit, wait_until


def disconnect_during_extraction(server):
    """Return the worker and its child process."""
    with start_upload(server.client, b"hang"):
        return server.wait_for_hanging_worker()


def kill_worker_during_extraction(server):
    """Return the response body."""
    with start_upload(server.client, b"hang") as connection:
        worker, _ = server.wait_for_hanging_worker()
        worker.kill()
        return json.load(connection.getresponse())


@pytest.mark.parametrize("code", ["encrypted", "too_many_pages", "too_much_content", "scan_too_long"])
def test_refusal_of_the_worker_reaches_the_client(client, code):
    response = post_pdf(client, f"refuse {code}".encode())

    assert response.status_code == 422
    assert response.json() == {"code": code, "message": "The stub worker refused", "details": {"maxPageCount": 30}}


def test_worker_exception_is_a_server_error(client):
    assert get_error(post_pdf(client, b"raise")) == (500, "server_error")


def test_worker_exception_counts_nothing(client):
    post_pdf(client, b"raise")

    assert get_used_count(client) == 0


def test_worker_that_cannot_start_logs_the_cause(create_client, capfd):
    post_pdf(create_client(worker_module="missing_module"))

    assert "No module named missing_module" in capfd.readouterr().err


def test_deadline_is_a_timeout(create_client):
    client = create_client(request_timeout_seconds=0.5)

    assert get_error(post_pdf(client, b"hang")) == (504, "timeout")


def test_timeout_counts_nothing(create_client):
    client = create_client(request_timeout_seconds=0.5)

    post_pdf(client, b"hang")

    assert get_used_count(client) == 0


def test_deadline_leaves_no_worker(start_server):
    server = start_server(request_timeout_seconds=1)

    post_pdf(server.client, b"hang")

    assert server.process.children() == []


def test_deadline_ends_a_stalled_upload(start_server):
    with start_upload(
        start_server(request_timeout_seconds=0.5).client, b"succeed", should_send_body=False
    ) as connection:
        assert connection.getresponse().status == 504


def test_disconnect_kills_the_worker_and_its_child(start_server):
    server = start_server(request_timeout_seconds=600)

    processes = disconnect_during_extraction(server)

    assert_processes_exit(processes)


def test_disconnect_frees_the_worker(start_server):
    server = start_server(worker_count=1)

    disconnect_during_extraction(server)

    assert post_pdf(server.client).status_code == 200


def test_disconnect_counts_nothing(start_server):
    server = start_server(worker_count=1, advanced_limit=1)

    disconnect_during_extraction(server)

    assert post_pdf(server.client).status_code == 200


def test_killed_worker_is_a_server_error(start_server):
    assert kill_worker_during_extraction(start_server())["code"] == "server_error"


def test_killed_worker_counts_nothing(start_server):
    server = start_server()

    kill_worker_during_extraction(server)

    assert get_used_count(server.client) == 0


def test_killed_server_counts_nothing(start_server, client):
    server = start_server()

    with start_upload(server.client, b"hang"):
        server.wait_for_hanging_worker()
        server.kill_process_tree()

    assert get_used_count(client) == 0


def test_looping_worker_of_a_killed_server_exits(start_server):
    server = start_server(request_timeout_seconds=3, ocr_process_count=1)

    with start_upload(server.client, b"loop"):
        wait_until(server.process.children)
        workers = server.process.children()
        server.client.get("/health")  # The event loop has sent the job by the time it answers.
        server.process.kill()

    assert_processes_exit(workers)


@pytest.mark.parametrize("queue_limit", [{"max_queue_length": 0}, {"queue_timeout_seconds": 0.1}], ids=str)
def test_exceeded_queue_limit_is_refused_with_retry_after(start_server, queue_limit):
    server = start_server(**{"worker_count": 1, "queue_timeout_seconds": 600, **queue_limit})

    with start_upload(server.client, b"hang"):
        server.wait_for_hanging_worker()
        response = post_pdf(server.client)

    assert get_error(response) == (503, "server_busy")
    assert response.headers["Retry-After"] == "15"


def test_queued_requests_run_when_the_worker_is_free(create_client):
    client = create_client(worker_count=1, max_queue_length=2)

    with ThreadPoolExecutor(3) as executor:
        responses = list(executor.map(post_pdf, [client] * 3))

    assert [response.status_code for response in responses] == [200, 200, 200]


def test_failed_request_releases_its_queue_slot(create_client):
    client = create_client(worker_count=1, max_queue_length=0)
    post_pdf(client, b"raise")

    assert post_pdf(client).status_code == 200


def test_worker_has_a_lower_priority_than_the_server(start_server):
    server = start_server()

    with start_upload(server.client, b"hang"):
        worker, _ = server.wait_for_hanging_worker()

        assert worker.nice() >= min(server.process.nice() + 10, 19)


def test_text_that_a_library_prints_does_not_corrupt_the_result(client):
    assert post_pdf(client, b"print warning").json()["pageCount"] == 1


def test_worker_memory_is_limited_on_linux(client):
    [day] = post_pdf(client, b"echo_memory_limit").json()["days"]

    assert int(day["notes"]) == (2 * 1024**3 if sys.platform == "linux" else resource.RLIM_INFINITY)


def test_failed_allocation_is_too_much_content(client):
    assert get_error(post_pdf(client, b"allocate %d" % (sys.maxsize // 2))) == (422, "too_much_content")
