title: Thirty-one kings
story: Joshua and the kings
intro: The fighting is over, and it is time to look back and count. Get your fingers ready, because you will need everybody’s.
talk: Israel counted, one by one, the times God had helped them. How many of God’s gifts can you count on your fingers?

scenes:
  - from: 1
    title: Two kings toward the sunrise
    alt: King Sihon and giant King Og stand by the river at sunrise, with snowy Mount Hermon behind them.
    picture: |
      river dawn
      snowy-hermon 50 far size:1.3
      sihon 22 stern holding:scepter size:0.85
      og 74 left stern holding:spear focus
  - from: 7
    title: Count the crowns
    alt: Thirty-one crowns are stacked in rows, and a child points to count them.
    picture: |
      hills noon
      thirty-one-crowns 58 focus
      girl 10 pointing-up joyful size:1.15

echoes: |
  1 toward the sunrise
  9 the king of Jericho, one
  24 all the kings

questions: |
  100 | 7 | The book of Joshua counts, one by one, the people whom Joshua defeated. Who were they? | Kings | Shepherds | Sailors | Farmers
  200 | 6 | Who led Israel when Sihon and Og were defeated? | Moses | Gideon | Samson | Jacob
  300 | 24 | What total ends the list of those whom Joshua defeated west of the Jordan? | Thirty-one | Twenty-four | Forty-eight | Seventy-two
  400 | 4 | Which land did Og rule? | Bashan | Moab | Edom | Ammon
  500 | 2 | In which city did Sihon the Amorite live? | Heshbon | Ashtaroth | Edrei | Megiddo

puzzleWords: |
  2 Sihon | The Amorite king who lived in Heshbon
  4 Bashan | The land of King Og
