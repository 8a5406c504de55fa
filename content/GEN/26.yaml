title: Isaac digs for water
story: Jacob and Esau
intro: Food is scarce again, just as it was in Abraham’s day. Isaac takes his family to Gerar, where water is worth fighting over.
talk: When others grabbed his wells, Isaac moved on and dug another instead of fighting. When is it wise to let someone else have something?

speeches: |
  2 Don’t go | god | promising
  7 She is | isaac | nervously
  7 My wife | narrator
  7 the men | isaac | to himself
  9 Behold, surely | abimelech-of-isaac | surprised
  9 Because I | isaac | ashamed
  10 What is | abimelech-of-isaac | upset
  11 He who | abimelech-of-isaac | giving an order
  16 Go away | abimelech-of-isaac | coldly
  20 The water | herdsmen-of-gerar | arguing
  22 For now | isaac | relieved
  24 I am the | god | comforting
  27 Why have | isaac | hurt
  28 We saw | abimelech-of-isaac+ahuzzath+phicol | making peace
  32 We have found | servants-of-isaac | cheering
  33 Shibah | narrator
  33 Beersheba | narrator

scenes:
  - from: 1
    title: The king at the window
    event: true
    alt: A surprised king looks out of a high window and sees Isaac hugging Rebekah.
    picture: |
      street afternoon
      palace-window 76 focus
      isaac 19 embracing happy
      rebekah 36 left embracing happy
  - from: 12
    title: Three wells
    event: true
    alt: Isaac digs a new well that sparkles with water while herdsmen argue over two other wells behind him.
    picture: |
      valley noon
      well 44 back y:64
      well 90 back y:64
      shepherd 59 back refusing angry y:65 size:1.1
      shepherd 75 back left pointing angry y:65 size:1.1
      dug-hole 62 y:97
      spring 53 y:96 size:0.65
      isaac 16 working happy holding:shovel y:98 size:1.1 focus
  - from: 23
    title: A feast of peace
    event: true
    alt: Isaac shares a feast with King Abimelech and his captain as a servant runs up with a bucket of water.
    picture: |
      camp sunset
      isaac 12 seated happy
      phicol 36 middle left standing happy
      table 36 size:0.9 focus
      meat on:table 31
      cup on:table 43
      abimelech 60 left seated happy
      servant 88 left running joyful holding:bucket

notes: |
  10 | sexual | The king tells Isaac that his lie could have led someone to do a great wrong.

echoes: |
  3 I will be with you
  21 They dug another well
  32 We have found water

questions: |
  100 | 32 | After all their digging, what did Isaac’s servants tell him that they had found? | Water | Gold | Bones | Treasure
  200 | 30 | What did Isaac make for King Abimelech when he came to ask for peace? | A feast | A crown | A tent | A song
  300 | 15 | With what did the Philistines fill up what Abraham’s servants had dug? | Earth | Salt | Straw | Tar
  400 | 12 | How much did Isaac reap in one year, compared with what he planted? | One hundred times | One thousand times | Thirty times | Sixty times
  500 | 22 | What did Isaac name the well that nobody argued over? | Rehoboth | Esek | Sitnah | Marah

quotations: |
  22 now the LORD has made room for us

puzzleWords: |
  20 Esek | The first well that Gerar’s herdsmen argued over
