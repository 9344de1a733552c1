"""The membership requests that several test modules send."""

import re

from tests.api import send_request

MIA = {
    "first_name": "Mia",
    "last_name": "Keller",
    "date_of_birth": "2015-06-02",
    "relation": "child",
}


def build_selection(plan, sections=()):
    return {"plan_id": str(plan.id), "section_ids": [str(section.id) for section in sections]}


async def send_application(client, applicant, plan, sections=()):
    url = f"/clubs/{plan.club_id}/membership"
    return await client.post(
        url, json=build_selection(plan, sections), headers=applicant.auth_headers
    )


async def get_membership(client, member):
    return (await send_request(client, member, "GET", "/membership")).json()


async def list_dependants(client, manager):
    return (await send_request(client, manager, "GET", "/dependants")).json()["items"]


async def add_dependant(client, manager, **values):
    return await send_request(client, manager, "POST", "/dependants", MIA | values)


async def request_change(client, manager, member, plan, sections=()):
    path = f"/memberships/{member.membership.id}/change-request"
    return await send_request(client, manager, "PUT", path, build_selection(plan, sections))


async def request_termination(client, manager, member):
    path = f"/memberships/{member.membership.id}/termination"
    return await send_request(client, manager, "PUT", path)


async def withdraw_termination(client, member):
    path = f"/memberships/{member.membership.id}/termination"
    return await send_request(client, member, "DELETE", path)


async def update_member(client, admin, member, **body):
    return await send_request(
        client, admin, "PATCH", f"/admin/members/{member.membership.id}", body
    )


async def change_status(client, admin, member, action):
    path = f"/admin/members/{member.membership.id}/{action}"
    return await send_request(client, admin, "POST", path)


async def approve_application(client, admin, member, **body):
    path = f"/admin/applications/{member.membership.id}/approve"
    return await send_request(client, admin, "POST", path, body)


async def reject_application(client, admin, member):
    path = f"/admin/applications/{member.membership.id}/reject"
    return await send_request(client, admin, "POST", path)


async def send_invitation(client, manager, dependant, email):
    path = f"/dependants/{dependant.person.id}/invitation"
    return await send_request(client, manager, "PUT", path, {"email": email})


async def invite_dependant(client, mailer, manager, dependant, email):
    """Send an invitation and return the code from its e-mail."""
    await send_invitation(client, manager, dependant, email)
    return re.search(r"^\d{6}$", mailer.list_emails(email)[0].body, re.MULTILINE).group()


async def accept_invitation(client, invitee, club, code):
    url = f"/clubs/{club.id}/invitation/accept"
    return await client.post(url, json={"code": code}, headers=invitee.auth_headers)
