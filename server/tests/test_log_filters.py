import logging

from rolvia.log_filters import install_log_filters


def test_request_is_logged_without_client_address_and_query_string():
    record = logging.makeLogRecord(
        {
            "msg": '%s - "%s %s HTTP/%s" %d',
            "args": ("127.0.0.1:50000", "GET", "/route?from=50.8,4.3&maxStepCm=3", "1.1", 200),
        }
    )
    install_log_filters()

    logging.getLogger("uvicorn.access").filter(record)

    assert record.getMessage() == '- - "GET /route HTTP/1.1" 200'


def test_websocket_handshake_is_logged_without_client_address_and_query_string():
    record = logging.makeLogRecord(
        {"msg": '%s - "WebSocket %s" %d', "args": ("127.0.0.1:0", "/ws?bbox=4,50,5,51", 403)}
    )
    install_log_filters()

    logging.getLogger("uvicorn.error").filter(record)

    assert record.getMessage() == '- - "WebSocket /ws" 403'
