from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from uuid import uuid4

from sqlalchemy import event
from sqlalchemy.orm import Session

from app.allowance import Allowance, AllowanceUsedError
from app.subscriptions import revoke_subscription
from tests.support.requests import get_error, get_used_count, post_pdf, start_upload
from tests.support.servers import TODAY


def test_unknown_install_needs_a_subscription(client):
    client.headers["X-Install-Id"] = str(uuid4())

    assert get_error(post_pdf(client)) == (402, "subscription_required")


def test_revoked_install_is_refused_before_its_body_is_sent(start_server, session, install_id):
    revoke_subscription(session, install_id, TODAY)

    with start_upload(start_server().client, b"succeed", should_send_body=False) as connection:
        assert connection.getresponse().status == 402


def test_early_refusal_reaches_a_client_that_sends_its_whole_body_first(start_server):
    with start_upload(start_server(advanced_limit=0).client, bytes(20 * 1024**2)) as connection:
        assert connection.getresponse().status == 429


def test_used_allowance_is_refused_with_the_reset_date(create_client):
    client = create_client(advanced_limit=1)
    post_pdf(client)

    response = post_pdf(client)

    assert get_error(response) == (429, "allowance_used")
    assert response.json()["details"] == {"resetDate": "2027-06-17"}


def test_20_concurrent_requests_on_two_servers_get_exactly_the_3_remaining_extractions(start_server):
    clients = [start_server(advanced_limit=4, worker_count=10).client for _ in range(2)]
    post_pdf(clients[0])

    with ThreadPoolExecutor(20) as executor:
        responses = list(executor.map(post_pdf, clients * 10))

    assert Counter(response.status_code for response in responses) == {200: 3, 429: 17}
    assert get_used_count(clients[1]) == 4


def test_transactions_that_all_read_an_unused_allowance_do_not_exceed_it(engine, install_id):
    barrier = Barrier(10, timeout=30)

    def wait_before_insert(execution):
        if execution.is_insert:
            barrier.wait()

    def record_extraction():
        with Session(engine) as session:
            event.listen(session, "do_orm_execute", wait_before_insert)
            Allowance(session, install_id, limit=3, today=TODAY).record_extraction()

    with ThreadPoolExecutor(10) as executor:
        futures = [executor.submit(record_extraction) for _ in range(10)]

    assert [type(future.exception()) for future in futures if future.exception()] == [AllowanceUsedError] * 7
