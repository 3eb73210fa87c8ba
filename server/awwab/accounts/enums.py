from enum import StrEnum


class Sex(StrEnum):
    MAN = "man"
    WOMAN = "woman"


class Role(StrEnum):
    MEMBER = "member"
    MODERATOR = "moderator"


class Madhhab(StrEnum):
    SUNNI = "sunni"
    SHIA = "shia"


class AsrMethod(StrEnum):
    STANDARD = "standard"
    HANAFI = "hanafi"


class CalcMethod(StrEnum):
    MUSLIM_WORLD_LEAGUE = "MuslimWorldLeague"
    EGYPTIAN = "Egyptian"
    KARACHI = "Karachi"
    UMM_AL_QURA = "UmmAlQura"
    DUBAI = "Dubai"
    MOONSIGHTING_COMMITTEE = "MoonsightingCommittee"
    NORTH_AMERICA = "NorthAmerica"
    KUWAIT = "Kuwait"
    QATAR = "Qatar"
    SINGAPORE = "Singapore"
    TEHRAN = "Tehran"
    TURKEY = "Turkey"
    JAFARI = "Jafari"
