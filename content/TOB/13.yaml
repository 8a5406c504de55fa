title: Tobit’s song of joy
story: Tobias comes home
intro: The angel has gone back to God, and he left one instruction, to give thanks. So Tobit picks up his pen.
talk: Tobit turned his thanks into a song. If our family wrote one, what would its first line be?

speeches: |
  1 Blessed is God | tobit | rejoicing

scenes:
  - from: 1
    title: A prayer for rejoicing
    event: true
    alt: On his rooftop at sunrise, Tobit sings with lifted hands beside the long scroll that he has written.
    picture: |
      rooftop dawn close
      light 74
      tobit 27 praising joyful focus
      song-scroll 73 size:0.95
      pen-and-ink 52 y:96
      melody 72 y:22
  - from: 9
    title: A city of jewels
    alt: People of many nations carry gifts toward a golden Jerusalem that sparkles with sapphires and emeralds.
    picture: |
      hills dusk wide
      jeweled-city 50 middle size:1.7 focus
      king 12 offering happy holding:crown
      woman 28 balancing happy
      egyptian-man 72 left offering happy holding:perfume
      assyrian 88 left offering happy holding:jewels

echoes: |
  1 Blessed is God
  4 God is our Father
  17 Hallelujah

questions: |
  100 | 1 | What did Tobit write because he was so happy? | A prayer | A riddle | A law | A map
  200 | 9 | Which city did Tobit call the holy city? | Jerusalem | Nineveh | Ecbatana | Bethlehem
  300 | 17 | In Tobit’s song, what will all the city’s streets say? | Hallelujah | Hosanna | Amen | Peace
  400 | 11 | In Tobit’s song, what will many nations carry when they come from afar? | Gifts | Lamps | Palm branches | Banners
  500 | 16 | In Tobit’s song, what will the city’s towers and battlements be built with? | Pure gold | White marble | Cedar wood | Polished bronze

quotations: |
  16 Jerusalem will be built ... precious stones

puzzleWords: |
  9 Jerusalem | The holy city of Tobit’s song
