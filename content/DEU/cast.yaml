elders-in-moab: Elders | The elders of Israel who stand with Moses in Moab | together
levitical-priests: Priests | The priests from the tribe of Levi | together
