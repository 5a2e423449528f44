"""Finds the calendar periods that a question names."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from datetime import date, timedelta

from viscope.ai.questions.vocabulary import compile_terms

DAY = timedelta(days=1)
WEEK = timedelta(weeks=1)
MONTH_NAMES = ["jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec"]
WEEKDAY_NAMES = ["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"]
CHINESE_WEEKDAYS = "一二三四五六日"
MONTH = (
    r"(?P<month>jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may(?! be| have| not)|"
    r"june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)"
)
DAY_OF_MONTH = r"(?P<day>\d\d?)(?:st|nd|rd|th)?"
YEAR = r"(?:,? (?P<year>20\d\d))?"
EARLIEST_DATE = date(1970, 1, 2)


@dataclass(frozen=True)
class Period:
    start: date
    # Exclusive.
    end: date


def get_day(day: date) -> Period:
    return Period(day, day + DAY)


def get_week(day: date) -> Period:
    monday = day - day.weekday() * DAY
    return Period(monday, monday + WEEK)


def get_month(day: date) -> Period:
    first_day = day.replace(day=1)
    return Period(first_day, (first_day + 31 * DAY).replace(day=1))


def read_calendar_date(match: re.Match[str], today: date) -> Period:
    """Without a year, the latest such date that is not in the future."""
    parts = match.groupdict()
    month_text, day = parts["month"], int(parts.get("day") or 1)
    month = int(month_text) if month_text.isdigit() else MONTH_NAMES.index(month_text[:3]) + 1
    year = int(parts["year"] or today.year - ((month, day) > (today.month, today.day)))
    return (get_day if parts.get("day") else get_month)(date(year, month, day))


def read_weekday(match: re.Match[str], today: date) -> Period:
    weekday = WEEKDAY_NAMES.index(match[1]) if match[1] else CHINESE_WEEKDAYS.index(match[2])
    return get_day(today - (today.weekday() - weekday) % 7 * DAY)


def read_weekday_of_last_week(match: re.Match[str], today: date) -> Period:
    return get_day(get_week(today - WEEK).start + CHINESE_WEEKDAYS.index(match[1]) * DAY)


def read_days_ago(match: re.Match[str], today: date) -> Period:
    return get_day(today - int(match[1] or match[2]) * DAY)


def read_day_count(match: re.Match[str], today: date) -> Period:
    return Period(today - int(match[1] or match[2]) * DAY, today + DAY)


CALENDAR_PATTERNS = [
    r"\b(?P<year>20\d\d)[-/](?P<month>\d\d?)[-/](?P<day>\d\d?)\b",
    r"(?:(?P<year>20\d\d) ?年 ?)?(?P<month>\d\d?) ?月 ?(?:(?P<day>\d\d?) ?[日号])?",
    rf"\b{DAY_OF_MONTH} (?:of )?{MONTH}{YEAR}\b",
    rf"\b{MONTH} {DAY_OF_MONTH}{YEAR}\b",
    rf"(?:(?<=\bin )|(?<=\bfrom )|(?<=\bsince )|(?<=\bbefore )|(?<=\bafter )){MONTH}{YEAR}\b",
]
READERS: list[tuple[re.Pattern[str], Callable[[re.Match[str], date], Period]]] = [
    *((re.compile(pattern, re.ASCII), read_calendar_date) for pattern in CALENDAR_PATTERNS),
    (
        compile_terms(r"(?:last|past) (\d{1,3}) days", r"(?:最近|过去) ?(\d{1,3}) ?天"),
        read_day_count,
    ),
    (compile_terms(r"(\d{1,3}) days? ago", r"(\d{1,3}) ?天前"), read_days_ago),
    (re.compile(f"上个?(?:周|星期)([{CHINESE_WEEKDAYS}])"), read_weekday_of_last_week),
    (
        compile_terms(
            f"(?:last )?({'|'.join(WEEKDAY_NAMES)})", f"(?:周|星期)([{CHINESE_WEEKDAYS}])"
        ),
        read_weekday,
    ),
    (
        compile_terms("day before yesterday", "前天"),
        lambda _, today: get_day(today - 2 * DAY),
    ),
    (compile_terms("yesterdays?", "昨[天日晚]"), lambda _, today: get_day(today - DAY)),
    (
        compile_terms("todays?|this (?:morning|afternoon|evening)", "今[天日早]"),
        lambda _, today: get_day(today),
    ),
    (compile_terms("this weeks?", "本周|这周|这个?星期"), lambda _, today: get_week(today)),
    (compile_terms("last weeks?", "上周|上个?星期"), lambda _, today: get_week(today - WEEK)),
    (compile_terms("this month", "本月|这个月"), lambda _, today: get_month(today)),
    (
        compile_terms("last month", "上个?月"),
        lambda _, today: get_month(today.replace(day=1) - DAY),
    ),
]


def extend_period(period: Period, match: re.Match[str], today: date) -> Period:
    before, after = match.string[: match.start()], match.string[match.end() :]
    if before.endswith("since ") or after.startswith("以来"):
        return Period(period.start, today + DAY)
    if before.endswith("after ") or after.startswith(("以后", "之后")):
        return Period(period.end, today + DAY)
    if before.endswith("before ") or after.startswith(("以前", "之前")):
        return Period(EARLIEST_DATE, period.start)
    return period


def extract_periods(text: str, today: date) -> tuple[list[Period], str]:
    """Returns the periods, and the text without them."""
    periods = []
    is_range = re.search(r"\bbetween \w*\s?\d|\bfrom .+ (?:to|until) |[日号] ?[到至]", text)
    for pattern, read_period in READERS:
        for match in pattern.finditer(text):
            try:
                periods.append(extend_period(read_period(match, today), match, today))
            except ValueError:
                # A date that does not exist, such as 31 February, matches no run.
                periods.append(Period(today, today))
        text = pattern.sub(" ", text)
    if is_range and len(periods) == 2:
        first, second = periods
        periods = [Period(min(first.start, second.start), max(first.end, second.end))]
    return periods, text
