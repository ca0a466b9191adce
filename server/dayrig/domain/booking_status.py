from enum import StrEnum, auto


class BookingStatus(StrEnum):
    NEW = auto()
    ACCEPTED = auto()
    DECLINED = auto()
