"""Array types and operations that the routing modules share."""

from typing import Any

import numpy as np
from numpy.typing import NDArray

BoolArray = NDArray[np.bool_]
IntArray = NDArray[np.signedinteger[Any]]
FloatArray = NDArray[np.floating[Any]]
RecordArray = NDArray[np.void]


def enumerate_repeats(counts: IntArray) -> tuple[IntArray, IntArray]:
    """Return each index repeated counts[index] times, and the ordinal of each repetition.

    For counts [2, 3], the result is [0, 0, 1, 1, 1] and [0, 1, 0, 1, 2].
    """
    indices = np.arange(len(counts)).repeat(counts)
    starts = counts.cumsum() - counts
    return indices, np.arange(len(indices)) - starts[indices]
