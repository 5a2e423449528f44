"""Indexed expressions by which searches and questions select runs. A query must repeat them."""

DISPLAY_CODE_SQL = "upper(display_code)"
LIQUID_ID_SQL = "(params ->> 'liquidId')"
TEMPERATURE_SQL = "((params ->> 'tempC')::double precision)"
BALL_DIAMETER_SQL = "((params ->> 'ballDiameterMm')::double precision)"
CYLINDER_DIAMETER_SQL = "((params ->> 'cylinderInnerDiameterMm')::double precision)"

# The parser cannot split Chinese, so each character becomes a word and is searched as a phrase.
CHINESE_CHARACTER_PATTERN = r"[\u4e00-\u9fff]"


def build_vector_sql(text_sql: str) -> str:
    spaced_sql = rf"regexp_replace({text_sql}, '{CHINESE_CHARACTER_PATTERN}', ' \& ', 'g')"
    return f"to_tsvector('english', {spaced_sql})"


# The liquid's name has weight A, by which a query can tell it from the notes.
LIQUID_NAME_SQL = "liquid ->> 'name'"
SEARCH_VECTOR_SQL = (
    f"setweight({build_vector_sql(LIQUID_NAME_SQL)}, 'A') || {build_vector_sql('notes')}"
)

# Every substring of one or two characters, which a trigram index cannot find: "abc" becomes
# "a a ab b bc c c" and is split at the spaces.
SHORT_SUBSTRINGS_SQL = (
    r"string_to_array(regexp_replace(lower(search_text), '\S', '\& \& \&', 'g'), ' ')"
)

INDEXED_SQL = {
    "display_code": DISPLAY_CODE_SQL,
    "liquid_id": LIQUID_ID_SQL,
    "temperature": TEMPERATURE_SQL,
    "ball_diameter": BALL_DIAMETER_SQL,
    "cylinder_diameter": CYLINDER_DIAMETER_SQL,
}
