"""Serializes profile points without a Python object for each, which would dominate the latency."""

import numpy as np
import orjson

from clearhop.geodesy import FloatArray


def serialize_points(distances_km: FloatArray, elevations_m: FloatArray) -> orjson.Fragment:
    """Return a JSON array of one or more `ProfilePointSchema` objects. NaN becomes null."""
    values = np.column_stack((distances_km, elevations_m)).ravel()
    text = bytearray(orjson.dumps(values, option=orjson.OPT_SERIALIZE_NUMPY)[1:-1])
    # Every second comma separates two points: 0.0,12.4,0.5,null becomes 0.0,12.4;0.5,null.
    characters = np.frombuffer(text, dtype=np.uint8)
    characters[np.flatnonzero(characters == ord(","))[1::2]] = ord(";")
    members = text.replace(b",", b',"elevationM":').replace(b";", b'},{"distKm":')
    return orjson.Fragment(b'[{"distKm":' + members + b"}]")
