moses: Moses | The prophet who leads Israel
aaron: Aaron | Moses’ brother, the first high priest
miriam: Miriam | The sister of Moses and Aaron
joshua: Joshua | Moses’ helper, who leads after him
israelites: Israelites | The people of Israel | together
