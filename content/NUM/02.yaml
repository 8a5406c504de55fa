title: Banners around the tent
story: The camp at Sinai
intro: Everyone has been counted. But where will so many families put their tents? God has a place for each tribe.
talk: Every family camped with God’s tent in the middle. How can we keep God in the middle of our home?

speeches: |
  2-9 The children of Israel ... | god | giving directions
  10 On the south | god | clearly

scenes:
  - from: 1
    title: Judah, toward the sunrise
    alt: Nahshon stands by Judah’s big lion banner, with two more banners and some tents, in front of a huge rising sun.
    picture: |
      desert dawn
      great-sunrise 64 y:36
      camp 56 back size:1.2
      banner 18 lion size:1.2 focus
      banner 62 middle donkey size:0.75 y:88
      banner 86 middle ship size:0.75 y:88
      nahshon 38 left pointing-up happy size:0.9
  - from: 10
    title: God’s tent in the middle
    alt: Seen from above, four groups of colored tents and banners lie on the four sides of the tabernacle.
    picture: |
      desert noon wide
      tribal-camp
  - from: 25
    title: Dan sets out last
    alt: Under Dan’s banner at the very end of a long line of marchers, a boy hurries the last little goat along.
    picture: |
      desert afternoon
      crowd 82 back travelers many walking
      banner 64 middle serpent size:1.45
      ahiezer 56 middle walking
      boy 14 running happy holding:crook color:teal size:1.1 focus
      goat 40 walking size:0.9 color:white y:96

echoes: |
  3 toward the sunrise
  17 in the middle
  34 so they set out

questions: |
  100 | 2 | What did all the tribes of Israel camp around? | The Tent of Meeting | The tower of Babel | The well of Jacob | The palace of Pharaoh
  200 | 2 | What showed each Israelite family where to camp? | Banners | Fences | Footprints | Bonfires
  300 | 9 | Which tribe’s camp was told to set out first? | Judah | Reuben | Ephraim | Benjamin
  400 | 31 | Which tribe’s camp was told to set out last? | Dan | Gad | Simeon | Issachar
  500 | 18 | On which side of Israel’s camp was Ephraim’s standard? | West | East | North | South

puzzleWords: |
  3 Judah | The tribe that camped toward the sunrise
  27 Asher | The tribe that camped next to Dan
