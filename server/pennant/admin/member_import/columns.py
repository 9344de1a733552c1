"""Maps the headings that clubs write to the import's columns."""

import re
import unicodedata
from collections.abc import Sequence

# Normalized headings, most specific first: of "Nr." and "Mitgliedsnummer", the latter is used.
COLUMN_HEADINGS = {
    "number": "membernumber membershipnumber mitgliedsnummer mitgliedsnr mitgliednr mitglnr "
    "membershipno memberno memberid number nummer nr no",
    "first_name": "firstname firstnames givenname forename forenames vorname",
    "last_name": "lastname surname familyname nachname familienname name",
    "date_of_birth": "dateofbirth birthdate geburtsdatum gebdatum gebdat dob birthday geburtstag "
    "geborenam geboren gebam",
    "email": "email emailaddress emailadresse mailadresse emailprivat mail",
    "phone": "phone phonenumber telephone telefon telefonnummer homephone telefonprivat telnr tel",
    "mobile": "mobilenumber mobilephone mobile mobiltelefon mobilnummer handynummer mobil handy",
    "street": "street strasse strassehausnummer strasseundhausnummer strassehausnr strassenr "
    "addressline1 address1 address adresse anschrift",
    "house_number": "housenumber hausnummer hausnr",
    "address_line_2": "addressline2 address2",
    "postcode": "postcode postalcode zipcode zip plz postleitzahl",
    "town": "town city towncity ort wohnort stadt",
    "plan": "plan feeplan membershiptype membershipcategory beitragsart beitragsgruppe "
    "beitragsklasse tarif mitgliedsart beitrag category",
    "sections": "sections section abteilungen abteilung sparten sparte",
    "manager_number": "managernumber hauptmitgliedsnummer hauptmitgliednr hauptmitglied manager",
    "relation": "relation relationship beziehung",
    "status": "membershipstatus memberstatus mitgliedsstatus status",
    "leaving_date": "leavingdate dateleft austrittsdatum austrittam austrittzum austritt "
    "ausgetretenam kundigungzum gekundigtzum",
    "billing_start_date": "billingstartdate billingstart abrechnungsbeginn abrechnungab",
}
REQUIRED_COLUMNS = ("number", "first_name", "last_name", "date_of_birth", "plan")


def normalize_headings(headings: Sequence[str]) -> list[str]:
    names: list[str] = []
    for heading in headings:
        name = re.sub(r"[^a-z0-9]", "", unicodedata.normalize("NFKD", heading).casefold())
        is_house_number = name == "nr" and names[-1:] == ["strasse"]
        names.append("hausnr" if is_house_number else name)
    return names


def map_columns(headings: Sequence[str]) -> dict[str, int]:
    """Return the cell index of every column that `headings` names."""
    indexes = {heading: index for index, heading in enumerate(normalize_headings(headings))}
    column_indexes = {}
    for column, known_headings in COLUMN_HEADINGS.items():
        matches = [indexes[heading] for heading in known_headings.split() if heading in indexes]
        if matches:
            column_indexes[column] = matches[0]
    return column_indexes
