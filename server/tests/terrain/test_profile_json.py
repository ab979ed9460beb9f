import json

import numpy as np
import orjson
from hypothesis import given, settings
from hypothesis import strategies as st

from clearhop.terrain.profile_json import serialize_points

POINTS = st.fixed_dictionaries(
    {"distKm": st.floats(0, 300), "elevationM": st.none() | st.floats(-500, 9000)}
)


@settings(deadline=None)
@given(st.lists(POINTS, min_size=1))
def test_standard_library_parses_the_serialized_points_unchanged(points):
    distances_km = np.array([point["distKm"] for point in points])
    elevations_m = np.array([point["elevationM"] for point in points], dtype=float)

    text = orjson.dumps(serialize_points(distances_km, elevations_m))

    assert json.loads(text) == points
