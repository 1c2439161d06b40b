"""Hypothesis strategies for the values of tags."""

from hypothesis import strategies as st

_SYNTAX_FRAGMENTS = st.sampled_from(
    [*".,;:-+<>=~_ '\"%°\n", "m", "cm", "mm", "in", "ft", "up", "yes", "no", "e", "nan", "inf"]
)
# A float overflows above 308 digits, and int() refuses more than 4,300.
_DIGIT_RUNS = st.sampled_from([digit * length for digit in "09" for length in (6, 30, 400, 5000)])
_NON_ASCII_DIGITS = st.sampled_from(["٠", "٣", "８０", "²", "½", "Ⅳ"])
_FRAGMENTS = st.integers(0, 999).map(str) | _SYNTAX_FRAGMENTS | _DIGIT_RUNS | _NON_ASCII_DIGITS

TAG_VALUES = st.lists(_FRAGMENTS, max_size=6).map("".join) | st.text()


@st.composite
def generate_spellings(draw, *tokens):
    """Join tokens with any spaces around them, in any case, with a decimal point or comma."""
    spaces = st.text(" \t\u00a0", max_size=2)
    text = draw(spaces) + "".join(f"{token}{draw(spaces)}" for token in tokens)
    change_case = draw(st.sampled_from([str.lower, str.upper, str.title]))
    return change_case(text).replace(".", draw(st.sampled_from(".,")))
