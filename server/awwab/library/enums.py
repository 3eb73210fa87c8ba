from enum import StrEnum


class SourceKind(StrEnum):
    QURAN = "quran"
    HADITH = "hadith"
    DUA = "dua"


class SourceMadhhab(StrEnum):
    BOTH = "both"
    SUNNI = "sunni"
    SHIA = "shia"
