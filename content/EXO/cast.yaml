moses: Moses | The prophet who leads Israel
aaron: Aaron | Moses’ brother, the first high priest
miriam: Miriam | The sister of Moses and Aaron
joshua: Joshua | Moses’ helper, who leads after him
israelites: Israelites | The people of Israel | together
pharaoh-of-oppression: Pharaoh | The king who makes Israel slaves
hebrew-midwives: Midwives | Shiphrah and Puah, who save the babies | together
daughter-of-pharaoh: Pharaoh’s daughter | The princess who adopts Moses
quarreling-hebrew: Quarreling Hebrew | A slave caught hitting another
jethro: Jethro | Priest of Midian, Moses’ father-in-law
daughters-of-jethro: Seven sisters | The priest of Midian’s daughters | together
zipporah: Zipporah | Moses’ wife, from Midian
pharaoh-of-exodus: Pharaoh | The king who will not let Israel go
egyptian-taskmasters: Taskmasters | Pharaoh’s slave drivers | together
israelite-foremen: Israelite officers | Foremen of the brickmakers | together
magicians-of-egypt: Magicians | Pharaoh’s wonder-workers | together
servants-of-exodus-pharaoh: Pharaoh’s servants | Officials at the court of Egypt | together
egyptians-of-exodus: Egyptians | Israel’s neighbors in Egypt | together
army-of-pharaoh: Egyptian army | Pharaoh’s charioteers and horsemen | together
tabernacle-craftsmen: Craftsmen | The builders of the tabernacle | together
