from urllib.parse import urlencode

from flask import current_app

from awwab.accounts.mail_sender import MailMessage

# Names neither the app nor its purpose, because family may read the inbox.
SUBJECT = "Your sign-in code"
BODY = """\
Your sign-in code is {code}

Type it in the app, or open this link on your phone:
{link}

It works once, within {lifetime_minutes} minutes. If you did not ask for it, you can ignore this email.
"""


def build_sign_in_mail(email: str, code: str, lifetime_minutes: int) -> MailMessage:
    # Browsers do not send the fragment, so the address and the code stay out of access logs.
    link = f"{current_app.config['PUBLIC_URL']}/auth/link#{urlencode({'email': email, 'code': code})}"
    body = BODY.format(code=code, link=link, lifetime_minutes=lifetime_minutes)
    return MailMessage(recipient=email, subject=SUBJECT, body=body)
