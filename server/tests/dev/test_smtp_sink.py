import json
from email.message import EmailMessage

from dev.server import create_mailer
from dev.smtp_sink import run_smtp_sink


def send_message(output_directory):
    message = EmailMessage()
    message["To"] = "user@rolvia.test"
    message["Subject"] = "Réinitialisation"
    message.set_content("Code 12345678")
    with run_smtp_sink(output_directory) as port:
        create_mailer(port).send_message(message)


def test_sink_saves_the_decoded_message(tmp_path):
    send_message(tmp_path)

    (path,) = tmp_path.iterdir()
    assert json.loads(path.read_text()) == {
        "recipients": ["user@rolvia.test"],
        "subject": "Réinitialisation",
        "text": "Code 12345678\r\n",
    }


def test_sink_prints_the_message(tmp_path, capsys):
    send_message(tmp_path)

    assert "Code 12345678" in capsys.readouterr().out
