"""Ground elevation from local tiles and from the Copernicus DEM."""
