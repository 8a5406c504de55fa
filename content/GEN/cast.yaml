narrator: Narrator | Tells the story
god: God | The LORD, maker of heaven and earth
angel-of-the-lord: Angel of the LORD | A messenger sent by God
adam: Adam | The first man
eve: Eve | The first woman, mother of all the living
serpent: Serpent | The sly tempter in the garden
cain: Cain | Adam and Eve’s first son, a farmer
lamech-of-cain: Lamech | A boastful man from Cain’s family
