"""The mail that carries a password reset code."""

from email.message import EmailMessage
from typing import NamedTuple

from rolvia.schemas import Language


class MailTemplate(NamedTuple):
    subject: str
    body: str


TEMPLATES: dict[Language, MailTemplate] = {
    "en": MailTemplate(
        "Your code to reset your Rolvia password",
        "Enter this code in Rolvia to choose a new password:\n\n{code}\n\n"
        "It works once and is valid for {minutes} minutes. Choosing a new password signs you out "
        "on your other devices and removes your passkeys.\n\n"
        "Didn’t ask for this? You can ignore this e-mail. Your password stays the same.",
    ),
    "nl": MailTemplate(
        "Je code om je Rolvia-wachtwoord opnieuw in te stellen",
        "Vul deze code in Rolvia in om een nieuw wachtwoord te kiezen:\n\n{code}\n\n"
        "De code werkt één keer en is {minutes} minuten geldig. Als je een nieuw wachtwoord kiest, "
        "word je op je andere toestellen afgemeld en worden je passkeys verwijderd.\n\n"
        "Heb je dit niet aangevraagd? Dan mag je deze e-mail negeren. "
        "Je wachtwoord blijft hetzelfde.",
    ),
    "fr": MailTemplate(
        "Votre code pour réinitialiser votre mot de passe Rolvia",
        "Saisissez ce code dans Rolvia pour choisir un nouveau mot de passe\u00a0:\n\n{code}\n\n"
        "Il est à usage unique et valable {minutes} minutes. Choisir un nouveau mot de passe vous "
        "déconnecte de vos autres appareils et supprime vos clés d’accès.\n\n"
        "Vous n’avez rien demandé\u00a0? Vous pouvez ignorer cet e-mail. "
        "Votre mot de passe reste inchangé.",
    ),
    "de": MailTemplate(
        "Dein Code zum Zurücksetzen deines Rolvia-Passworts",
        "Gib diesen Code in Rolvia ein, um ein neues Passwort zu wählen:\n\n{code}\n\n"
        "Er ist einmal verwendbar und {minutes} Minuten gültig. Wenn du ein neues Passwort "
        "wählst, wirst du auf deinen anderen Geräten abgemeldet und deine Passkeys werden "
        "entfernt.\n\n"
        "Du hast das nicht angefordert? Dann kannst du diese E-Mail ignorieren. "
        "Dein Passwort bleibt unverändert.",
    ),
}


def build_reset_message(
    email: str, language: Language, code: str, lifetime_minutes: int
) -> EmailMessage:
    template = TEMPLATES[language]
    message = EmailMessage()
    message.set_content(template.body.format(code=code, minutes=lifetime_minutes))
    message["To"] = email
    message["Subject"] = template.subject
    message["Content-Language"] = language
    message["Auto-Submitted"] = "auto-generated"
    return message
