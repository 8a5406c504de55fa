narrator: Narrator | Tells the story
god: God | The LORD, maker of heaven and earth
angel-of-the-lord: Angel of the LORD | A messenger sent by God
