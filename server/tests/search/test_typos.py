from hypothesis import given
from hypothesis import strategies as st
from rapidfuzz.distance import OSA

from rolvia.search.typos import list_single_edits

words = st.text("abc", max_size=4)


@given(words, words)
def test_list_single_edits_holds_exactly_the_words_at_distance_1(word, other_word):
    assert (other_word in list_single_edits(word)) == (OSA.distance(word, other_word) == 1)
