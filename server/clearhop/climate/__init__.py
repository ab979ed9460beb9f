"""Climate inputs of the ITU-R P.530 availability models."""
